package speechmodel

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"strings"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/config"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

type s3Store struct {
	client *s3.Client
	bucket string
	prefix string
}

// openS3Store reads the region, credentials and endpoint from the standard AWS variables and files.
func openS3Store(ctx context.Context, bucketAndPrefix string) (*s3Store, error) {
	bucket, prefix, _ := strings.Cut(bucketAndPrefix, "/")
	if bucket == "" {
		return nil, errors.New("SPEECH_MODEL_STORE has no bucket after s3://")
	}
	// A whole-object checksum cannot validate a range. The phone checks each file's SHA-256 instead.
	awsConfig, err := config.LoadDefaultConfig(ctx,
		config.WithResponseChecksumValidation(aws.ResponseChecksumValidationWhenRequired))
	if err != nil {
		return nil, fmt.Errorf("load AWS configuration for SPEECH_MODEL_STORE: %w", err)
	}
	if awsConfig.Region == "" {
		return nil, errors.New("AWS_REGION is required when SPEECH_MODEL_STORE starts with s3://")
	}
	client := s3.NewFromConfig(awsConfig, func(options *s3.Options) {
		// Self-hosted stores rarely have a DNS name for each bucket.
		options.UsePathStyle = options.BaseEndpoint != nil
	})
	return &s3Store{client: client, bucket: bucket, prefix: prefix}, nil
}

func (s *s3Store) buildKey(key string) *string {
	return aws.String(path.Join(s.prefix, key))
}

func (s *s3Store) writeObject(ctx context.Context, key string, content io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: s.buildKey(key), Body: content})
	return err
}

func (s *s3Store) openObject(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	head, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &s.bucket, Key: s.buildKey(key)})
	if _, isNotFound := errors.AsType[*types.NotFound](err); isNotFound {
		return nil, fs.ErrNotExist
	}
	if err != nil {
		return nil, err
	}
	openAt := func(offset int64) (io.ReadCloser, error) {
		byteRange := fmt.Sprintf("bytes=%d-", offset)
		output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: s.buildKey(key), Range: &byteRange})
		if err != nil {
			return nil, err
		}
		return output.Body, nil
	}
	return &rangeReader{openAt: openAt, sizeBytes: aws.ToInt64(head.ContentLength)}, nil
}

func (s *s3Store) listObjectNames(ctx context.Context, directory string) ([]string, error) {
	keyPrefix := *s.buildKey(directory) + "/"
	paginator := s3.NewListObjectsV2Paginator(s.client,
		&s3.ListObjectsV2Input{Bucket: &s.bucket, Prefix: &keyPrefix, Delimiter: aws.String("/")})
	var names []string
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return nil, err
		}
		for _, object := range page.Contents {
			names = append(names, strings.TrimPrefix(aws.ToString(object.Key), keyPrefix))
		}
	}
	return names, nil
}
