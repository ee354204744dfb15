import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import {
  buildMailDocument,
  hasRemoteContent,
} from '../../mail/body/mailDocument';
import { parseLink, type MailLink } from '../../mail/parseLink';
import { radii } from '../../theme/tokens';
import type { SanitizedHtml } from '../../types/messageContent';
import { LinkDialog } from './LinkDialog';
import { RemoteContentBar } from './RemoteContentBar';

/** Mail is written for a white page, whatever the app's theme. */
const PAGE_COLOR = '#FFFFFF';

interface HtmlBodyProps {
  html: SanitizedHtml;
}

export const HtmlBody = ({ html }: HtmlBodyProps): ReactElement => {
  const { t } = useTranslation();
  const { MailBodyView } = useDependencies().views;
  const [isRemoteAllowed, setIsRemoteAllowed] = useState(false);
  const [link, setLink] = useState<MailLink | null>(null);
  const isContentBlocked = useMemo(
    () => !isRemoteAllowed && hasRemoteContent(html),
    [html, isRemoteAllowed],
  );
  const mailDocument = useMemo(
    () => buildMailDocument(html, { isRemoteAllowed }),
    [html, isRemoteAllowed],
  );
  return (
    <>
      {isContentBlocked && (
        <RemoteContentBar onShow={() => setIsRemoteAllowed(true)} />
      )}
      <View style={styles.page}>
        <MailBodyView
          html={mailDocument}
          accessibilityLabel={t('detail.body')}
          onLinkPress={url => setLink(parseLink(url))}
        />
      </View>
      {link && <LinkDialog link={link} onClose={() => setLink(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: PAGE_COLOR,
  },
});
