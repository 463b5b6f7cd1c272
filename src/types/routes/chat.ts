export type ChatParams = {
  ChatRoom: { conversationId: string };
  NewChat: undefined;
  NewGroup: undefined;
  ChatDetails: { conversationId: string };
  AddGroupMembers: { conversationId: string };
};
