import {renderConsole} from '../../console/renderConsole';
import {DemoLoginButton} from './DemoLoginButton';

renderConsole({
  apiUrl: import.meta.env.URLS.api,
  signInFooter: <DemoLoginButton />,
});
