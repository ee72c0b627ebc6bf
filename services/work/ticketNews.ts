import { where } from '../../domain/collections';
import { isUnread } from '../../domain/tickets';
import type { NewsCheck } from '../sync/newsCheck';

export const officeReply: NewsCheck = (before, after) => {
  if (before.messages === after.messages) return null;
  const replies = where(
    after.messages,
    (message) =>
      !before.messages.has(message.id) && isUnread(message, after.tickets.get(message.ticketId)),
  );
  return replies.length > 0
    ? { tone: 'success', text: 'The office replied to your ticket.' }
    : null;
};
