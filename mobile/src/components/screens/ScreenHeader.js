import { useNavigation } from '@react-navigation/native';

import { makeStyles } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';

function BackButton({ onBack, variant }) {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      variant={variant}
      onPress={onBack ?? (() => navigation.goBack())}
    />
  );
}

export function ScreenHeader({
  title,
  subtitle,
  large = false,
  eyebrow,
  leading,
  actions,
  onBack,
  hideBack = large,
  backVariant,
}) {
  const styles = useStyles();

  return (
    <Row gap="md" style={styles.header}>
      {!hideBack && <BackButton onBack={onBack} variant={backVariant} />}
      {leading}
      <Stack gap={null} flex>
        {eyebrow}
        {title ? (
          <Text variant={large ? 'title' : 'subsection'} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { minHeight: 60, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
