export { CHAT_LIMITS, messageSchema, messagesPath, personOn, sidesOf } from './thread';
export type { ChatMessage, MarkThreadRead, OpenThread, Side, Thread } from './thread';
