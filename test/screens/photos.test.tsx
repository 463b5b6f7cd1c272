import { act, fireEvent, screen } from '@testing-library/react-native';
import { PhotoGridField } from '../../src/components/photos/PhotoGridField';
import { PhotoSlot } from '../../src/components/photos/PhotoSlot';
import { PhotoViewer } from '../../src/components/photos/PhotoViewer';
import { usePhotoUploads } from '../../src/hooks/usePhotoUploads';
import { pickPhotoUris, requestCameraAccess, shrinkPhoto } from '../../src/services/photos';
import { backend, CallFailure, listCallInputs } from './support/backend';
import { renderApp, setOnline } from './support/renderApp';

jest.mock('../../src/services/photos', () => ({
  pickPhotoUris: jest.fn(),
  requestCameraAccess: jest.fn(),
  shrinkPhoto: jest.fn(async (uri) => ({ base64: uri, width: 4, height: 3 })),
}));

const onChange = jest.fn();
const acceptUpload = ({ base64 }) => ({ url: `/photo/${base64}` });

function renderUploadField(Field, maxCount: number, initialUrls: string[] = []) {
  function Overlay() {
    return <Field label="Car" uploads={usePhotoUploads({ maxCount, initialUrls, onChange })} />;
  }
  return renderApp({ setup: { Overlay }, responses: { uploadPhoto: acceptUpload } });
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function pickFromGallery(buttonName: string, uris: string[]) {
  jest.mocked(pickPhotoUris).mockResolvedValueOnce(uris);
  await pressButton(buttonName);
  await pressButton('Choose from gallery');
}

describe('PhotoGridField', () => {
  it('uploads the picked photos in order, up to maxCount', async () => {
    await renderUploadField(PhotoGridField, 2);
    await pickFromGallery('Add a photo', ['a', 'b', 'c']);
    expect(onChange).toHaveBeenLastCalledWith(['/photo/a', '/photo/b'], true);
  });

  it('sends one photo at a time', async () => {
    await renderUploadField(PhotoGridField, 6);
    backend.responses.uploadPhoto = () => new Promise(() => {});
    await pickFromGallery('Add a photo', ['a', 'b']);
    expect(screen.getByLabelText('Photo 2 of 2, Sending')).toBeOnTheScreen();
    expect(listCallInputs('uploadPhoto')).toEqual([{ base64: 'a' }]);
  });

  it('retries only the photo that failed', async () => {
    await renderUploadField(PhotoGridField, 6);
    backend.responses.uploadPhoto = jest
      .fn(acceptUpload)
      .mockReturnValueOnce(new CallFailure('outcome_unknown'));
    await pickFromGallery('Add a photo', ['a', 'b']);
    await pressButton('Send again');
    expect(listCallInputs('uploadPhoto').map((input) => input.base64)).toEqual(['a', 'b', 'a']);
    expect(onChange).toHaveBeenLastCalledWith(['/photo/a', '/photo/b'], true);
  });

  it.each([
    ['Use as cover', ['/photo/b', '/photo/a']],
    ['Remove photo', ['/photo/a']],
  ])('applies "%s" to the selected photo', async (action, expectedUrls) => {
    await renderUploadField(PhotoGridField, 6, ['/photo/a', '/photo/b']);
    await pressButton('Photo 2 of 2');
    await pressButton(action);
    expect(onChange).toHaveBeenLastCalledWith(expectedUrls, true);
  });

  it('refuses a file that is not an image', async () => {
    await renderUploadField(PhotoGridField, 6);
    jest.mocked(shrinkPhoto).mockRejectedValueOnce(new Error('Decoding failed'));
    await pickFromGallery('Add a photo', ['a']);
    expect(screen.getByText(/isn’t a photo/)).toBeOnTheScreen();
  });

  it('offers the settings when camera access is denied', async () => {
    await renderUploadField(PhotoGridField, 6);
    jest.mocked(requestCameraAccess).mockResolvedValueOnce(false);
    await pressButton('Add a photo');
    await pressButton('Take a photo');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

it('PhotoSlot keeps the old URL until the replacement is sent', async () => {
  await renderUploadField(PhotoSlot, 1, ['/photo/old']);
  await setOnline(false);
  await pickFromGallery('Car, Change photo', ['new']);
  expect(onChange).toHaveBeenLastCalledWith(['/photo/old'], false);
  await setOnline(true);
  await pressButton('Send again');
  expect(onChange).toHaveBeenLastCalledWith(['/photo/new'], true);
});

describe('PhotoViewer', () => {
  const Overlay = () => (
    <PhotoViewer url="/photo/a" urls={['/photo/a', '/photo/b']} onClose={() => {}} />
  );

  it('pages to the full size of the next photo', async () => {
    await renderApp({ setup: { Overlay } });
    await pressButton('Next photo');
    expect(screen.getByLabelText('Photo 2 of 2').props.source.uri).toMatch(/\/photo\/b$/);
  });

  it('reloads a failed photo when the connection returns', async () => {
    await renderApp({ setup: { Overlay } });
    await setOnline(false);
    fireEvent(screen.getByLabelText('Photo 1 of 2'), 'error');
    expect(screen.getByText('This photo didn’t load')).toBeOnTheScreen();
    await setOnline(true);
    expect(screen.getByLabelText('Photo 1 of 2')).toBeOnTheScreen();
  });
});
