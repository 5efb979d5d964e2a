import { PARKING_LABEL_LIMIT } from "@antique-show/shared/parking";
import { useState } from "react";

import { Dialog, TextField } from "@/design-system";

import { useWrite } from "../storage/useStored";
import { labelParkingSpot } from "./parkingSpot";
import { strings } from "./strings";

interface ParkingLabelDialogProps {
  label: string;
  onClose: () => void;
}

export function ParkingLabelDialog({ label, onClose }: ParkingLabelDialogProps) {
  const write = useWrite();
  const [typed, setTyped] = useState(label);

  async function save() {
    if (await write((db) => labelParkingSpot(db, typed))) {
      onClose();
    }
  }

  return (
    <Dialog
      icon="tag-outline"
      title={strings.label.title}
      confirmLabel={strings.label.confirm}
      onConfirm={() => void save()}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        label={strings.label.field}
        placeholder={strings.label.placeholder}
        hint={strings.label.hint(typed.length, PARKING_LABEL_LIMIT)}
        maxLength={PARKING_LABEL_LIMIT}
        returnKeyType="done"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
