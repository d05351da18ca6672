import { StyleSheet, Text } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { colors, fontFamilies, MAX_FONT_SCALE, typeScale } from '@/constants/tokens';
import { findLinkedTopic } from '@/help/topics';
import { useRootNavigation } from '@/navigation/useRootNavigation';

// The library's default `fontWeight` would make Android fall back from the loaded font.
const strongText = { fontFamily: fontFamilies.bold, fontWeight: 'normal' } as const;
const listMarker = { ...strongText, marginLeft: 0, marginRight: 6, minWidth: 18 };
const tableCell = { ...typeScale.secondary, paddingHorizontal: 0, paddingVertical: 8 };

const styles = StyleSheet.create({
  body: { ...typeScale.body, fontFamily: fontFamilies.regular, color: colors.textPrimary, gap: 12 },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: strongText,
  link: { fontFamily: fontFamilies.semibold },
  bullet_list: { gap: 8 },
  ordered_list: { gap: 8 },
  bullet_list_icon: listMarker,
  ordered_list_icon: listMarker,
  table: { borderWidth: 0 },
  tr: { borderColor: colors.border, gap: 12 },
  th: { ...tableCell, fontFamily: fontFamilies.bold, color: colors.textSecondary },
  td: tableCell,
});

const rules: RenderRules = {
  softbreak: (node) => <Text key={node.key}> </Text>,
  textgroup: (node, children) => (
    <Text key={node.key} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  ),
};

export function ManualMarkdown({ markdown }: { markdown: string }) {
  const navigation = useRootNavigation();

  /** Returns false, which keeps the library from opening `href` in a browser. */
  function openLink(href: string): boolean {
    const topic = findLinkedTopic(href);
    if (topic) navigation.push('ManualPage', { topic });
    return false;
  }

  return (
    <Markdown style={styles} rules={rules} onLinkPress={openLink}>
      {markdown}
    </Markdown>
  );
}
