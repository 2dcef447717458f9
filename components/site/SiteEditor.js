import { useSiteForm } from '../../hooks/useSiteActions.js';
import { NoteField, SiteNameField } from '../fields.js';
import { Problem } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Header } from '../ui/Header.js';
import { Screen } from '../ui/Screen.js';
import { Scroller } from '../ui/Scroller.js';

export function SiteEditor({ site, firstField, onDone }) {
  const { control, problem, save } = useSiteForm(site, onDone);
  const footer = (
    <>
      <Problem text={problem} />
      <Button kind="primary" label="Save" onPress={save} />
    </>
  );
  return (
    <Screen header={<Header title="Name and note" />} footer={footer}>
      <Scroller gap="lg">
        <SiteNameField control={control} autoFocus={firstField === 'name'} onSubmitEditing={save} />
        <NoteField
          control={control}
          autoFocus={firstField === 'note'}
          hint="It is printed in this site's reports."
        />
      </Scroller>
    </Screen>
  );
}
