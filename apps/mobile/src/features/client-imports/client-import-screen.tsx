import { countOf } from '@vtc/core/text/count-of';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import type { Action } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Rows } from '../../ui/card';
import { ProblemNotice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ImportPreviewList } from './import-preview-list';
import type { PreviewedFile } from './use-client-import';
import { useClientImport, useFilePreview } from './use-client-import';

const TITLE = 'Importer des clients';

function Preview({ file, choose }: { file: PreviewedFile; choose: Action }): ReactNode {
  const { chosen, isChosen, toggle, progress, add } = useClientImport(file.candidates);
  const footer = (
    <>
      <ProblemNotice problem={choose.problem ?? add.problem} />
      {add.isPending ? (
        <ProgressBar label="Import en cours" share={progress} />
      ) : (
        <Button
          label="Choisir un autre fichier"
          variant="link"
          isPending={choose.isPending}
          onPress={choose.run}
        />
      )}
      <Button
        label={
          chosen.length > 0 ? `Importer ${countOf(chosen.length, 'client')}` : 'Rien à importer'
        }
        disabled={chosen.length === 0}
        isPending={add.isPending}
        onPress={add.run}
      />
    </>
  );
  return (
    <Screen title={TITLE} subtitle={file.name} scrolls={false} footer={footer}>
      <ImportPreviewList file={file} isChosen={isChosen} onToggle={toggle} />
    </Screen>
  );
}

export function ClientImportScreen(): ReactNode {
  const { file, choose } = useFilePreview();
  if (file) return <Preview file={file} choose={choose} />;

  const footer = (
    <>
      <ProblemNotice problem={choose.problem} />
      <Button
        label="Choisir un fichier"
        icon={FileUp}
        isPending={choose.isPending}
        onPress={choose.run}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Text>
        Reprenez la liste de votre ancien logiciel ou de votre tableur, sans rien ressaisir.
      </Text>
      <Rows>
        <Row
          icon={FileSpreadsheet}
          title="Un fichier Excel ou CSV"
          detail="Un client par ligne, sous une ligne de titres."
        />
        <Row
          icon={Columns3}
          title="Les colonnes que vous avez"
          detail="Nom, prénom, société, téléphone, e-mail, adresse, SIRET, numéro de TVA. Le nom suffit."
        />
        <Row
          icon={ListChecks}
          title="Un aperçu avant d’enregistrer"
          detail="Les doublons et les erreurs y sont signalés."
        />
      </Rows>
    </Screen>
  );
}
