import { useState } from 'react';
import { Imported } from './Imported';
import { Preview } from './Preview';
import { Source } from './Source';

/** Choose a file or paste rows, check the preview, and import. `kind` is 'people' or 'jobs'. */
const Import = ({ kind }) => {
  const [pasted, setPasted] = useState('');
  const [source, setSource] = useState(null);
  const [result, setResult] = useState(null);
  if (result) return <Imported kind={kind} result={result} />;
  if (source)
    return <Preview kind={kind} source={source} onStartAgain={() => setSource(null)} onImported={setResult} />;
  return <Source kind={kind} pasted={pasted} onPaste={setPasted} onChosen={setSource} />;
};

export const ImportPeople = () => <Import kind="people" />;

export const ImportJobs = () => <Import kind="jobs" />;
