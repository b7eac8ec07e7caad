import { Inject, Injectable } from '@nestjs/common';
import { endpoints, type NotificationFacts, wordingOf } from '@turnabout/shared';
import { SETTINGS, type Settings } from '../config/settings';
import type { Mail } from '../delivery/mailer';
import { StopKeys } from './stop.keys';

const MOST_LISTED = 20;

@Injectable()
export class DigestWriter {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly stopKeys: StopKeys,
  ) {}

  /** Plain text, so that nothing a user wrote can become markup. With no news there is no mail. */
  write(userId: string, to: string, missed: NotificationFacts[]): Mail | undefined {
    const listed = missed.slice(0, MOST_LISTED).map(wordingOf);
    const [latest] = listed;
    if (!latest) return undefined;

    const { PORT, PUBLIC_URL = `http://localhost:${PORT}`, WEB_DIR } = this.settings;
    const stopLink = `${PUBLIC_URL}${endpoints.stopMail.path}?key=${this.stopKeys.of(userId)}`;
    const paragraphs = [
      'While you were away from Turnabout:',
      ...listed.map(({ title, body }) => `* ${title}\n  ${body}`),
      missed.length > MOST_LISTED && `And ${missed.length - MOST_LISTED} more.`,
      WEB_DIR ? `Answer in the app, or at ${PUBLIC_URL}/web/activity` : 'Open the app to answer.',
      `You get one of these an hour at most. To stop them: ${stopLink}`,
      `${this.settings.OPERATOR_NAME}, ${this.settings.OPERATOR_CONTACT}`,
    ];
    const more = missed.length > 1 ? `, and ${missed.length - 1} more` : '';
    return {
      to,
      subject: `Turnabout: ${latest.title}${more}`,
      text: paragraphs.filter((paragraph) => paragraph !== false).join('\n\n'),
      stopLink,
    };
  }
}
