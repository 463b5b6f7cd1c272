import { buildNoticesQuery } from '../../services/queries/notices';
import { defineLiveList } from './resources';

/** An unread notice is read twice: when it is listed, and when it is marked as read. */
const INBOX_PAGE_SIZE = 15;

export const noticesResource = defineLiveList('notices', buildNoticesQuery, {
  savedCount: 1,
  pageSize: INBOX_PAGE_SIZE,
});

export const latestNoticeResource = defineLiveList('latestNotice', buildNoticesQuery, {
  savedCount: 1,
  pageSize: 1,
});
