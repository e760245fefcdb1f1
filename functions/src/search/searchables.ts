import { TOPIC_SEARCH } from '@duocmua/domain/forum';
import { LISTING_SEARCH } from '@duocmua/domain/market';

import type { Post } from './entries';
import type { Searchable } from '@duocmua/domain/search';

export const SEARCHABLES: Searchable<Post, unknown>[] = [TOPIC_SEARCH, LISTING_SEARCH];
