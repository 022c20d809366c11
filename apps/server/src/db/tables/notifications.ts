import type { LocalizedText } from '@cheerline/shared/copy';
import type { Generated } from 'kysely';

export type Audience =
  | { type: 'user'; userId: string }
  /** The artist's current fans and, with `gaugeId`, everyone who filled that round. */
  | { type: 'fandom'; artistId: string; gaugeId?: string }
  | { type: 'everyone' };

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    audience: Audience;
    title: LocalizedText;
    body: LocalizedText;
    /** The app route that a tap opens. */
    link: string;
    createdAt: Date;
  };
  inboxItems: {
    sequence: Generated<number>;
    notificationId: string;
    userId: string;
    isPushed: Generated<boolean>;
    isRead: Generated<boolean>;
  };
}
