import type { Messages } from '../language';

export const adminCopy = {
  title: { en: 'Admin', ko: '관리자' },
  queues: { en: 'Queues', ko: '처리할 일' },
  tools: { en: 'Tools', ko: '운영 도구' },
} satisfies Messages;
