import type { LinkingOptions } from '@react-navigation/native';
import { isId } from '@solapa/contract';
import type { StackParams } from './routes';

/** Ids from a link end up in API paths. No record has the id 0, so a bad link shows "not found". */
const parseId = (value: string) => (isId(value) ? value : '0');

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['solapa://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Feed: 'feed',
          Discover: 'discover',
          Library: 'library',
          Notifications: 'notifications',
        },
      },
      Book: { path: 'books/:bookId', parse: { bookId: parseId } },
      Debate: { path: 'debates/:debateId', parse: { debateId: parseId, answerId: parseId } },
      Reader: { path: 'readers/:readerId', parse: { readerId: parseId } },
      Suggestions: 'suggestions',
    },
  },
};
