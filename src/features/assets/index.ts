export { AssetsScreen } from "./components/AssetsScreen";
