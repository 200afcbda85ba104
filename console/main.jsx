import {renderConsole} from './renderConsole';

renderConsole({apiUrl: import.meta.env.API_URL});
