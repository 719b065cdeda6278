import React from 'react';
import {RootRoutes} from './src/navigation';
import {Shell} from './src/Shell';

export default function App(): React.JSX.Element {
  return (
    <Shell>
      <RootRoutes />
    </Shell>
  );
}
