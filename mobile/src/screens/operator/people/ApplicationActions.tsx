import { useState } from 'react';

import { Footer } from '../../../components';
import type { DecisionName } from '../../../queries/queue';
import type { PersonResponse } from '../../../services/api/generated';
import { DecisionButtons } from '../queue/DecisionButtons';
import { DecisionSheet } from '../queue/DecisionSheet';

/** The sheet stays mounted without the buttons, so that it can report a decision that another operator made first. */
export function ApplicationActions({ person: { user, allowedActions } }: { person: PersonResponse }) {
  const [decisionName, setDecisionName] = useState<DecisionName | null>(null);

  return (
    <>
      {allowedActions.includes('decide_application') && (
        <Footer>
          <DecisionButtons kind="application" onSelect={setDecisionName} />
        </Footer>
      )}
      {decisionName && (
        <DecisionSheet
          decision={{ name: decisionName, subjectId: user.id, userName: user.name, transfer: null }}
          onClose={() => setDecisionName(null)}
        />
      )}
    </>
  );
}
