import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import {eraseBrowserData} from '../standIns/browserFileSystem';
import {
  getStandInSetting,
  setStandInSetting,
  STAND_IN_OPTIONS,
  type StandInName,
} from '../standIns/standInSettings';
import {DEVICE_SIZES} from './deviceSizes';

interface SelectProps {
  label: string;
  options: readonly string[];
  value: string;
  onChange(value: string): void;
}

function Select({label, options, value, onChange}: SelectProps) {
  return (
    <label>
      {label}
      <select
        defaultValue={value}
        onChange={event => onChange(event.target.value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function Panel() {
  const [device, setDevice] = useState<keyof typeof DEVICE_SIZES>('phone');
  const [launch, setLaunch] = useState({count: 0, scenario: ''});
  const restartApp = (scenario = '') =>
    setLaunch({count: launch.count + 1, scenario});
  const reinstallApp = (scenario = '') =>
    eraseBrowserData().then(() => restartApp(scenario));
  return (
    <>
      <aside key={`panel-${launch.count}`}>
        <h1>Checkwright preview</h1>
        <Select
          label="device"
          options={Object.keys(DEVICE_SIZES)}
          value={device}
          onChange={value => setDevice(value as typeof device)}
        />
        <button onClick={() => reinstallApp('sample')}>
          Reset and load sample data
        </button>
        <button onClick={() => reinstallApp()}>Reset to a fresh install</button>
        <button onClick={() => restartApp()}>Restart the app</button>
        <h2>Stand-ins</h2>
        {(Object.keys(STAND_IN_OPTIONS) as StandInName[]).map(name => (
          <Select
            key={name}
            label={name}
            options={STAND_IN_OPTIONS[name]}
            value={getStandInSetting(name)}
            onChange={value => setStandInSetting(name, value)}
          />
        ))}
      </aside>
      <iframe
        key={launch.count}
        title="Checkwright"
        src={`app.html?scenario=${launch.scenario}`}
        {...DEVICE_SIZES[device]}
      />
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Panel />);
