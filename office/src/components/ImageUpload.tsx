import { Button, FileButton, Stack } from "@mantine/core";
import { MAX_UPLOAD_BYTES, type Upload } from "@repasse/domain/operator";
import { IconUpload } from "@tabler/icons-react";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { call, Refused } from "@/lib/api";
import { pickTexts } from "@/lib/language";
import { Problem } from "./Callout";
import { Detail } from "./DataTable";

const limits = pickTexts({
  en: "JPEG, PNG, WebP, AVIF, GIF or SVG, up to 10 MB and 50 million pixels.",
  "pt-BR": "JPEG, PNG, WebP, AVIF, GIF ou SVG, com até 10 MB e 50 milhões de pixels.",
});

async function upload(file: File) {
  // The server would hang up halfway, which a browser reports as a broken connection.
  if (file.size > MAX_UPLOAD_BYTES) throw new Refused({ code: "image_too_large", message: "" });
  return call<Upload>("POST", "/uploads", file);
}

export function ImageUpload({
  label,
  onStored,
}: {
  label: string;
  onStored: (image: Upload) => void;
}) {
  const forgetFile = useRef<() => void>(null);
  const sending = useMutation({
    mutationFn: upload,
    onSuccess: (image) => onStored(image),
    onSettled: () => forgetFile.current?.(),
  });
  return (
    <Stack gap={6} align="start">
      <FileButton
        resetRef={forgetFile}
        accept="image/*"
        onChange={(file) => file && sending.mutate(file)}
      >
        {(props) => (
          <Button
            {...props}
            variant="default"
            leftSection={<IconUpload size={16} />}
            loading={sending.isPending}
          >
            {label}
          </Button>
        )}
      </FileButton>
      <Detail>{limits}</Detail>
      <Problem error={sending.error} />
    </Stack>
  );
}
