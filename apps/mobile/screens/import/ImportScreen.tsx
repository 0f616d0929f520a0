import type { StatementPage } from '@tallypaw/domain/statement/photo-table';
import { useState, type ReactElement } from 'react';

import type { ImportStep, OpenStatement } from '@/hooks/import/import-step';

import { DoneStep } from './DoneStep';
import { MappingStep } from './MappingStep';
import { PhotosStep } from './PhotosStep';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

/** The steps share one route, so a statement's unmasked cells never enter the navigation state. */
export function ImportScreen(): ReactElement {
  const [step, setStep] = useState<ImportStep>({ name: 'source' });
  const [pages, setPages] = useState<StatementPage[]>([]);
  const showPhotos = (): void => setStep({ name: 'photos' });
  const showMapping = (statement: OpenStatement): void => setStep({ name: 'mapping', statement });

  function showSource(): void {
    setPages([]);
    setStep({ name: 'source' });
  }

  switch (step.name) {
    case 'source':
      return <SourceStep onOpen={showMapping} onPhotograph={showPhotos} />;
    case 'photos':
      return (
        <PhotosStep
          pages={pages}
          onPagesChange={setPages}
          onOpen={showMapping}
          onBack={showSource}
        />
      );
    case 'mapping':
      return (
        <MappingStep
          statement={step.statement}
          onMapped={(mapped) => setStep({ name: 'preview', ...mapped })}
          onBack={pages.length > 0 ? showPhotos : showSource}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          mapped={step}
          onImported={(result) => setStep({ name: 'done', result })}
          onBack={() => showMapping(step.statement)}
        />
      );
    case 'done':
      return <DoneStep result={step.result} onUndone={showSource} />;
  }
}
