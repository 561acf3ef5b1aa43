import { useStartPayoutOnboardingMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, Card, IconTile, Row, Stack, Text, useToast } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { useServices } from '../../../services/ServicesContext';

export function PayoutOnboardingCard({ hasStarted }) {
  const toast = useToast();
  const isOffline = useIsOffline();
  const { sharing } = useServices();
  const [startOnboarding] = useToastMutation(useStartPayoutOnboardingMutation);

  async function openOnboarding() {
    const { data } = await startOnboarding();
    if (data && !(await sharing.openUrl(data.onboardingUrl))) {
      toast.showError("We couldn't open your browser.");
    }
  }

  return (
    <Card variant="highlighted" gap="md">
      <Row gap="md" align="flex-start">
        <IconTile icon="bank-outline" />
        <Stack gap="xs" flex>
          <Text variant="cardTitle">
            {hasStarted ? 'Your setup is not finished' : 'Tell us where to send your money'}
          </Text>
          <Text variant="meta" color="textSecondary">
            Add your bank on our card processor&apos;s secure page. We hold what you collect until
            then.
          </Text>
        </Stack>
      </Row>
      <Button
        label={hasStarted ? 'Finish setup' : 'Set up payouts'}
        trailingIcon="open-in-new"
        disabled={isOffline}
        onPress={openOnboarding}
      />
    </Card>
  );
}
