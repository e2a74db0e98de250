import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { type Post, usePost, useSavePost } from "@/api/community";
import { Avatar } from "@/components/Avatar";
import { DraftFormScreen, DraftLoader, type FormDraft } from "@/components/form/DraftForm";
import { PhotosField } from "@/components/form/PhotosField";
import { TextField } from "@/components/form/TextField";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { RecordScreen } from "@/components/states/RecordScreen";
import { limits } from "@/constants/limits";
import { MAX_PHOTO_COUNT } from "@/constants/market";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { type FormPhoto, toFormPhotos, uploadedPhotos } from "@/utils/photos";
import { optionalText, withErrorCode } from "@/utils/validation";

interface PostValues {
  id: string;
  text: string;
  photoIds: FormPhoto[];
}

const schema = z
  .object({ id: z.string(), text: optionalText(limits.descriptionLength), photoIds: uploadedPhotos() })
  .refine(({ text, photoIds }) => text !== "" || photoIds.length > 0, withErrorCode("post_empty", ["text"]));

function PostForm({ draft, isNew }: { draft: FormDraft<PostValues>; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const savePost = useSavePost();
  const closeAfterSave = useCloseAfterSave();
  const form = useAppForm({
    defaultValues: draft.initialValues,
    schema,
    save: savePost.mutateAsync,
    onSaved: () => {
      draft.remove();
      closeAfterSave();
    },
  });
  return (
    <DraftFormScreen
      draft={draft}
      form={form}
      title={t(isNew ? "community.newPost" : "community.editPost")}
      submitLabel={isNew ? t("community.publish") : undefined}
    >
      <RowGroup>
        <Row
          leading={<Avatar name={account.name} logoId={account.logoId} />}
          title={account.name}
          subtitle={t("community.audience")}
        />
      </RowGroup>
      <TextField
        label={t("community.text")}
        placeholder={t("community.textExample")}
        multiline
        {...form.bindField("text")}
      />
      <PhotosField
        label={t("market.fields.photos")}
        hint={t("community.photosHint")}
        purpose="post"
        maxCount={MAX_PHOTO_COUNT}
        {...form.bindField("photoIds")}
      />
    </DraftFormScreen>
  );
}

function PostDraft({ post }: { post?: Post }): ReactElement {
  const createValues = (): PostValues => ({
    id: post?.id ?? getServices().createId(),
    text: post?.text ?? "",
    photoIds: toFormPhotos(post?.photoIds ?? []),
  });
  return (
    <DraftLoader scope="post" id={post?.id ?? "new"} createValues={createValues}>
      {(draft) => <PostForm draft={draft} isNew={!post} />}
    </DraftLoader>
  );
}

function EditPostForm({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("community.editPost")} isModal query={usePost(postId)}>
      {(post) => <PostDraft post={post} />}
    </RecordScreen>
  );
}

export default function PostFormScreen({ route }: ScreenProps<"PostForm">): ReactElement {
  const postId = route.params?.postId;
  return postId ? <EditPostForm postId={postId} /> : <PostDraft />;
}
