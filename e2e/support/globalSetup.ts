export {buildWeb as default} from '../../dev/browser/webBuild';
