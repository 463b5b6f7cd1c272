import type { ChatParams } from '../../types/routes/chat';
import type { RouteTable } from '../routeTable';

export const CHAT_ROUTES: RouteTable<ChatParams> = {};
