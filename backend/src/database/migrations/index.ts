import { accounts } from './0001_accounts';
import { catalogue } from './0002_catalogue';
import { tags } from './0003_tags';
import { library } from './0004_library';
import { contents } from './0005_contents';
import { feed } from './0006_feed';
import { moderation } from './0007_moderation';
import { notifications } from './0008_notifications';
import { realtime } from './0009_realtime';
import { usage } from './0010_usage';

/** SQL scripts, applied in key order. A released migration is never edited: append a new one. */
export const MIGRATIONS: Record<string, string> = {
  '0001_accounts': accounts,
  '0002_catalogue': catalogue,
  '0003_tags': tags,
  '0004_library': library,
  '0005_contents': contents,
  '0006_feed': feed,
  '0007_moderation': moderation,
  '0008_notifications': notifications,
  '0009_realtime': realtime,
  '0010_usage': usage,
};
