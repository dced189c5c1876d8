import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {ProgressBar} from '../ProgressBar';
import type {Task} from '../useTask';
import {Dialog} from './Dialog';

/** Open while `task` runs. Only the Cancel button stops it, so that a stray tap loses no work. */
export function ProgressDialog({title, task}: {title: string; task: Task}) {
  const {t} = useTranslation();
  if (task.progress === undefined) {
    return null;
  }
  return (
    <Dialog
      title={title}
      onRequestClose={() => undefined}
      actions={
        <Button
          variant="text"
          label={t('common.cancel')}
          onPress={task.cancelTask}
        />
      }>
      <ProgressBar label={title} fraction={task.progress} />
    </Dialog>
  );
}
