import { Linking } from 'react-native';

export const uniqueCredits = (credits) => [
  ...new Map(credits.map((one) => [one.text, one])).values(),
];

/** Props that make a `Text` lead to its source. The address comes from a file, so only a web page's. */
export const creditLink = ({ url }) =>
  /^https?:\/\//i.test(url ?? '')
    ? { role: 'link', onPress: () => Linking.openURL(url).catch(() => {}) }
    : {};
