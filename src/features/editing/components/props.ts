import type { EditSelection } from "../editTargets";
import type { ClimbEditor } from "../hooks/useClimbEditor";

export interface EditorProps {
  editor: ClimbEditor;
}

export interface SelectionProps extends EditorProps {
  selection: EditSelection;
}

export interface EditorSheetProps extends EditorProps {
  onClose: () => void;
}

export type SelectionSheetProps = SelectionProps & EditorSheetProps;
