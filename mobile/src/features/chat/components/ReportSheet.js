import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useReportPeerMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { BottomSheet, Button, FormTextField, Text } from '../../../components';

const reportSchema = yup.object({
  reason: yup
    .string()
    .trim()
    .required('Tell us what happened.')
    .max(500, 'Keep it to 500 characters.'),
});

export function ReportSheet({ thread, visible, onClose }) {
  const [reportPeer] = useToastMutation(useReportPeerMutation, {
    successMessage: 'Report sent. We’ll look into it.',
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(reportSchema),
    defaultValues: { reason: '' },
  });

  async function sendReport(reportCreate) {
    const { error } = await reportPeer({ threadId: thread.id, reportCreate });
    if (!error) {
      reset();
      onClose();
    }
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={`Report ${thread.peer.displayName}`}
      footer={<Button label="Send report" onPress={handleSubmit(sendReport)} />}
    >
      <Text color="textSecondary">
        An admin will see your report and their last 10 messages to you. They aren’t told who
        reported them.
      </Text>
      <FormTextField control={control} name="reason" label="What happened?" multiline />
    </BottomSheet>
  );
}
