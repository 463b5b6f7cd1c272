import type { NoticeParams, NoticeTarget } from '@ayari/domain/notices/documents';
import type { StackParams } from '../types/navigation';

type StackRoute = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

export function getNoticeRoute({ type, id }: NoticeTarget, params: NoticeParams = {}): StackRoute {
  switch (type) {
    case 'ride':
      return {
        name: 'RideDetail',
        params: {
          rideId: id,
          fromTownId: params.from_town_id,
          toTownId: params.to_town_id,
          seats: params.seats,
        },
      };
    case 'offer':
      return { name: 'ManageRide', params: { rideId: id } };
    case 'booking':
      return { name: 'Booking', params: { bookingId: id } };
    case 'rental':
      return { name: 'Rental', params: { rentalId: id } };
    case 'receipt':
      return { name: 'Receipt', params: { walletTxId: id } };
    case 'conversation':
      return { name: 'ChatRoom', params: { conversationId: id } };
    case 'profile':
      return { name: 'PublicProfile', params: { userId: id } };
  }
}
