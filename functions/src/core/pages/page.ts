import type { Html } from './html';
import type { Services } from '../services';
import type { Language } from '@duocmua/domain/text';

export type PageRequest = {
  params: Record<string, string>;
  query: URLSearchParams;
  language: Language;
};

export type PageContent = {
  status?: number;
  title: string;
  body: Html;
  /** Our own CSS, never a user's text. The policy refuses `style` attributes. */
  styles?: string;
};

export type Page = {
  /** Such as `/t/:code`. */
  path: string;
  /** Null gives the standard "not found" page. */
  render(request: PageRequest, services: Services): Promise<PageContent | null>;
};
