import { packageNameField } from '../fields/listing';
import { pathsOn, wholeName } from './google-links';

// Hyphens are taken in, so that "com.my-app" is refused instead of being read as "com.my".
const OPT_IN_PATH = /^\/apps\/testing\/([\w.-]{1,300})/i;
const STORE_PATH = /^\/(?:store|work)\/apps\/details\S{0,600}?[?&]id=([\w.-]{1,300})/i;
const MARKET_LINK = /market:\/\/details\S{0,600}?[?&]id=([\w.-]{1,300})/gi;

/** Gradle's `applicationId`, a manifest's `package`, or such a label in a post. */
const LABELLED =
  /(?:(?<![a-z])(?:application|app|bundle)[ _-]?id|(?<![a-z])(?:package|paket|paquete?|pacote|pacchetto)(?:[ _-]?(?:name|id|adı))?|пакета?|パッケージ名?|包名称?|套件名稱|패키지 ?(?:명|이름)?|الحزمة)(?:[*_`"'”\s]{0,6}[:：=(]|\.set\(|[ \t]{1,20}(?=["'“‘])| [-–—] )[*_`"'“‘「\s]{0,20}([\w.-]{1,300})/gi;

const COMMENTED_OUT = /^[ \t]{0,80}\/\/.*/gm;
const ALONE = /^[*`"'“‘「<(]{0,3}([\w.]{1,300})[*`"'”’」>).,;。]{0,4}$/;
const WEB_ADDRESS = /^www\.|^(?!(?:com|org|net)\.).*\.(?:com|org|net)$/i;

const captures = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), (match) => match[1]);

const inLinks = (text: string) => [
  ...pathsOn('play', text).map((path) => (OPT_IN_PATH.exec(path) ?? STORE_PATH.exec(path))?.[1]),
  ...captures(text, MARKET_LINK),
];

const afterLabels = (text: string) => captures(text.replace(COMMENTED_OUT, ''), LABELLED);

/** A dotted word counts only as the whole text: in prose it is more often a site or a file. */
const standingAlone = (text: string) => {
  const word = ALONE.exec(text.trim())?.[1];
  return word === undefined || WEB_ADDRESS.test(word) ? [] : [word];
};

/** The distinct package names from the surest kind of source that has any. */
export const findPackages = (text: string): string[] => {
  for (const source of [inLinks, afterLabels, standingAlone]) {
    const names = [...new Set(source(text).flatMap(wholeName))];
    const valid = names.filter((name) => packageNameField.safeParse(name).success);
    if (valid.length > 0) return valid;
  }
  return [];
};
