import {
  SESSION_IDLE_TIMEOUT_DAYS,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@vadrouille/domain/accounts/limits';
import { NOTIFICATION_RETENTION_DAYS } from '@vadrouille/domain/notifications/notification';
import { HIDING_FLAG_COUNT } from '@vadrouille/domain/votes/vote';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { OperatorDetails } from './OperatorDetails';

const LIMITS = {
  codeLifetimeMin: SIGN_IN_CODE_LIFETIME_MIN,
  sessionTimeoutDays: SESSION_IDLE_TIMEOUT_DAYS,
  notificationRetentionDays: NOTIFICATION_RETENTION_DAYS,
  flagCount: HIDING_FLAG_COUNT,
};

function createLegalScreen(documentName: 'terms' | 'privacy' | 'contact'): ComponentType {
  return function LegalScreen(): ReactElement {
    const { t } = useTranslation(['legal', 'legalSections']);
    const title = t(`${documentName}.title`);
    const sections: Record<string, { title: string; text: string }> = t(
      `legalSections:${documentName}`,
      { returnObjects: true, ...LIMITS },
    );
    return (
      <Screen
        scrollable
        title={title}
        edges={['top', 'bottom']}
        header={<ScreenHeader hasBackButton parentHref="/profile" title={title} />}
      >
        {Object.entries(sections).map(([key, section]) => (
          <View key={key} style={styles.section}>
            <Heading level={2} variant="subtitle">
              {section.title}
            </Heading>
            <Text selectable>{section.text}</Text>
          </View>
        ))}
        <OperatorDetails />
      </Screen>
    );
  };
}

export const TermsScreen = createLegalScreen('terms');
export const PrivacyScreen = createLegalScreen('privacy');
export const ContactScreen = createLegalScreen('contact');

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
