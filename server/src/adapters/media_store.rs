use std::{path::Path, sync::Arc};

use object_store::{ObjectStore, aws::AmazonS3Builder, local::LocalFileSystem};

use crate::error::BoxError;

pub fn open_directory(directory: &Path) -> Result<Arc<dyn ObjectStore>, BoxError> {
    std::fs::create_dir_all(directory)?;
    Ok(Arc::new(
        LocalFileSystem::new_with_prefix(directory)?.with_fsync(true),
    ))
}

/// Opens an S3-compatible bucket with the endpoint and key of the `AWS_*` environment variables.
pub fn open_bucket(bucket_name: &str) -> Result<Arc<dyn ObjectStore>, BoxError> {
    Ok(Arc::new(
        AmazonS3Builder::from_env()
            .with_bucket_name(bucket_name)
            .build()?,
    ))
}
