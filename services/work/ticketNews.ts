import { where } from '../../domain/collections';
import type { NewsCheck } from '../sync/newsCheck';

export const officeReply: NewsCheck = (before, after) => {
  if (!before.day || before.messages === after.messages) return null;
  const replies = where(
    after.messages,
    ({ id, author }) => author === 'office' && !before.messages.has(id),
  );
  return replies.length > 0
    ? { tone: 'success', text: 'The office replied to your ticket.' }
    : null;
};
