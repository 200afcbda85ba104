import {useSelector} from 'react-redux';
import {Navigate, Route, Routes} from 'react-router';

import {useServerConnection} from '../../src/api/useServerConnection';
import {selectSessionToken} from '../../src/store/sessionSlice';
import {DealsPage} from '../pages/Deals/DealsPage';
import {ProvidersPage} from '../pages/Providers/ProvidersPage';
import {RetailersPage} from '../pages/Retailers/RetailersPage';
import {SignInLinkPage} from '../pages/SignIn/SignInLinkPage';
import {SignInPage} from '../pages/SignIn/SignInPage';
import {TasksPage} from '../pages/Tasks/TasksPage';
import {Shell} from './Shell';

export function ConsoleRoutes({signInFooter}) {
  const token = useSelector(selectSessionToken);
  useServerConnection(true);

  return (
    <Routes>
      <Route path="sign-in" element={<SignInLinkPage />} />
      <Route element={token ? <Shell /> : <SignInPage footer={signInFooter} />}>
        {['queue', 'waiting', 'closed'].map(list => (
          <Route
            key={list}
            path={`${list}/:taskId?`}
            element={<TasksPage key={list} list={list} />}
          />
        ))}
        <Route path="providers/:providerId?" element={<ProvidersPage />} />
        <Route path="deals" element={<DealsPage />} />
        <Route path="retailers" element={<RetailersPage />} />
        <Route path="*" element={<Navigate replace to="/queue" />} />
      </Route>
    </Routes>
  );
}
