import type { InquiryStatus } from '@cheerline/shared/api/endpoints/inquiries';
import type { Generated } from 'kysely';

export interface SupportTables {
  inquiries: {
    id: Generated<string>;
    sequence: Generated<number>;
    userId: string;
    body: string;
    imageUrls: string[];
    status: Generated<InquiryStatus>;
    reply: string | null;
    answeredAt: Date | null;
    createdAt: Date;
  };
  notices: {
    id: Generated<string>;
    sequence: Generated<number>;
    title: string;
    body: string;
    /** Starts at 1 and increases with each edit. */
    revision: Generated<number>;
    publishedAt: Date;
    editedAt: Date | null;
  };
}
