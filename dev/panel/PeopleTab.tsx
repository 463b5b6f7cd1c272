import { getTown } from '@ayari/domain/towns/towns';
import { setStringAsync } from 'expo-clipboard';

import { Icon } from '../../src/components/common/Icon';
import { MenuGroup } from '../../src/components/common/MenuGroup';
import { MenuRow } from '../../src/components/common/MenuRow';
import { useToast } from '../../src/hooks/useToast';
import { SAMPLE_PEOPLE } from '../samples/people';

export function PeopleTab({ onCopied }: { onCopied: () => void }) {
  const showToast = useToast();

  async function copyPhone(phone: string) {
    await setStringAsync(phone);
    onCopied();
    showToast({ message: `Copied ${phone}. Its sign-in code will arrive in the Dev panel.` });
  }

  return (
    <MenuGroup>
      {Object.values(SAMPLE_PEOPLE).map((person) => (
        <MenuRow
          key={person.phone}
          label={person.display_name}
          description={`${person.phone}\n${getTown(person.home_town_id).name}, ${person.gender}`}
          right={<Icon name="content-copy" tone="muted" />}
          onPress={() => copyPhone(person.phone)}
        />
      ))}
    </MenuGroup>
  );
}
