import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import {
  useGetCoachSessionQuery,
  useGetProgressQuery,
  useSaveProgressNoteMutation,
} from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import {
  Button,
  FormTextField,
  QueryState,
  Screen,
  SectionHeader,
  useUnsavedChangesGuard,
} from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatDate } from '../../../utils/dates';
import { SkillScoreField } from '../components/SkillScoreField';
import { SKILLS } from '../skills';

const TITLE = 'Progress note';
const NO_SCORES = Object.fromEntries(SKILLS.map(({ key }) => [key, null]));

const noteSchema = yup.object({
  text: yup
    .string()
    .trim()
    .required('Write a few words about the session.')
    .max(2000, 'Keep it to 2,000 characters.'),
  skills: yup.object(
    Object.fromEntries(SKILLS.map(({ key }) => [key, yup.number().required('Pick a score.')])),
  ),
});

function NoteEditor({ session, latestNote, navigation }) {
  const isOffline = useIsOffline();
  const [saveNote] = useToastMutation(useSaveProgressNoteMutation, {
    successMessage: 'Note saved.',
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(noteSchema),
    defaultValues: {
      text: session.note?.text ?? '',
      skills: (session.note ?? latestNote)?.skills ?? NO_SCORES,
    },
  });
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty);

  const handleSave = handleSubmit(async (progressNoteUpdate) => {
    const { error } = await saveNote({ sessionId: session.id, progressNoteUpdate });
    if (!error) {
      allowLeave();
      navigation.goBack();
    }
  });

  return (
    <Screen
      title={TITLE}
      subtitle={`${session.player.displayName} · ${formatDate(session.startAt, session.timeZone)}`}
      offlineMessage="You’re offline. Connect to save this note."
      footer={<Button label="Save note" disabled={isOffline} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="What went well, and what to work on next"
        hint="Only you and this player can read it."
        multiline
      />
      <SectionHeader
        title="Skills"
        detail={latestNote && !session.note ? 'From your last note' : '1 is new, 5 is strong'}
      />
      {SKILLS.map((skill) => (
        <SkillScoreField key={skill.key} control={control} skill={skill} />
      ))}
    </Screen>
  );
}

export function NoteEditorScreen({ route, navigation }) {
  const sessionQuery = useGetCoachSessionQuery({ sessionId: route.params.sessionId });
  const session = sessionQuery.currentData;
  const progressQuery = useGetProgressQuery(
    session ? { coachId: session.coach.id, playerId: session.player.id } : skipToken,
  );
  const progress = progressQuery.currentData;

  if (progress) {
    const latestNote = progress.recentNotes.at(-1);
    return <NoteEditor session={session} latestNote={latestNote} navigation={navigation} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryState query={session ? progressQuery : sessionQuery} />
    </Screen>
  );
}
