package files_test

import (
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/internal/files"
)

func buildPDF(byteCount int) []byte {
	content := make([]byte, byteCount)
	copy(content, apitest.PDF)
	return content
}

func TestUploadedFileIsDownloadedWithItsSniffedType(t *testing.T) {
	company := apitest.Start(t).CreateCompany()

	for expectedType, content := range map[string][]byte{
		"application/pdf": apitest.PDF, "image/jpeg": []byte("\xff\xd8\xff\xe0"), "image/png": []byte("\x89PNG\r\n\x1a\n"),
	} {
		fileID := uuid.NewString()
		uploaded := apitest.Decode[api.UploadedFile](company.Admin.Upload(company.ID, fileID, content), http.StatusCreated)

		response := company.Admin.Get("/files/" + uploaded.FileRef).RequireStatus(http.StatusOK)
		assert.Equal(t, fileID, uploaded.FileRef)
		assert.Equal(t, content, response.Body)
		assert.Equal(t, expectedType, response.Header.Get("Content-Type"))
	}
}

func TestUploadAcceptsExactlyTwentyMegabytes(t *testing.T) {
	company := apitest.Start(t).CreateCompany()

	fileID := company.UploadFile(company.Admin, buildPDF(files.MaxByteCount))

	assert.Len(t, company.Admin.Get("/files/"+fileID).Body, 20<<20)
}

func TestUploadRefusesBadContentAndWritesNothing(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()

	for name, testCase := range map[string]struct {
		content        []byte
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"one byte too large": {buildPDF(files.MaxByteCount + 1), http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge},
		"far too large":      {buildPDF(2 * files.MaxByteCount), http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge},
		"HTML":               {[]byte("<html></html>"), http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedFileType},
		"empty":              {nil, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedFileType},
	} {
		t.Run(name, func(t *testing.T) {
			server.RequireNoWrite(t, func() {
				fields := company.Admin.WithTest(t).Upload(company.ID, uuid.NewString(), testCase.content).
					RequireError(testCase.expectedStatus, testCase.expectedCode)
				assert.Contains(t, fields, "file")
			})
		})
	}
}

func TestUploadRefusesAnIDThatIsNotALowerCaseUUID(t *testing.T) {
	company := apitest.Start(t).CreateCompany()

	for _, fileID := range []string{"../holdfast.db", "ABCDEF00-0000-4000-8000-000000000000"} {
		fields := company.Admin.Upload(company.ID, fileID, apitest.PDF).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
		assert.Equal(t, api.FieldErrors{"id": api.FieldErrorCodeInvalid}, fields)
	}
}

func TestUploadRefusesABodyThatIsNotMultipart(t *testing.T) {
	apitest.Start(t).SignInNewUser("Name").Post("/files", "{}").RequireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
}

func TestUploadRequiresContentLength(t *testing.T) {
	header := http.Header{"Content-Type": {"multipart/form-data; boundary=x"}}

	apitest.Start(t).SignInNewUser("Name").Send(http.MethodPost, "/files", header, io.MultiReader(strings.NewReader("--x--"))).
		RequireStatus(http.StatusLengthRequired)
}

func TestUploadKeepsTheFirstContentWhenRepeated(t *testing.T) {
	company := apitest.Start(t).CreateCompany()
	fileID := company.UploadFile(company.Admin, apitest.PDF)

	company.Admin.Upload(company.ID, fileID, buildPDF(100)).RequireStatus(http.StatusCreated)

	assert.Equal(t, apitest.PDF, company.Admin.Get("/files/"+fileID).Body)
}

func TestUploadRefusesTheIDOfAnotherCompanysFile(t *testing.T) {
	server := apitest.Start(t)
	company, otherCompany := server.CreateCompany(), server.CreateCompany()
	fileID := company.UploadFile(company.Admin, apitest.PDF)

	server.RequireNoWrite(t, func() {
		otherCompany.Admin.Upload(otherCompany.ID, fileID, apitest.PDF).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	})
}

func TestUploadIsRefusedPastTheCompanyQuota(t *testing.T) {
	server := apitest.StartWithEnvironment(t, map[string]string{"HOLDFAST_COMPANY_FILE_QUOTA_MB": "1"})
	company, otherCompany := server.CreateCompany(), server.CreateCompany()
	company.UploadFile(company.Admin, buildPDF(1<<20))

	company.Admin.Upload(company.ID, uuid.NewString(), apitest.PDF).RequireError(http.StatusInsufficientStorage, api.ErrorCodeStorageFull)
	otherCompany.Admin.Upload(otherCompany.ID, uuid.NewString(), apitest.PDF).RequireStatus(http.StatusCreated)
}

func TestInspectionIsAcceptedWhenItsFilesExceedTheCompanyQuota(t *testing.T) {
	org := apitest.StartWithEnvironment(t, map[string]string{"HOLDFAST_COMPANY_FILE_QUOTA_MB": "1"}).CreateOrganization()
	org.Company.UploadFile(org.Client, buildPDF(1<<20))
	itemID, reportID := org.CreateItem(nil), uuid.NewString()
	org.Upload(org.CompanyID, reportID, apitest.PDF).RequireError(http.StatusInsufficientStorage, api.ErrorCodeStorageFull)

	org.InspectItem(itemID, api.VerdictUnfit, apitest.Object{"reportRef": reportID})

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestUploadStoresNoRowWhenTheFileCannotBePublished(t *testing.T) {
	server := apitest.Start(t)
	company, fileID := server.CreateCompany(), uuid.NewString()
	require.NoError(t, os.WriteFile(filepath.Dir(files.GetPath(server.DataDir, fileID)), nil, 0o600))

	server.RequireNoWrite(t, func() {
		company.Admin.Upload(company.ID, fileID, apitest.PDF).RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)
	})
}

func TestStartRemovesInterruptedUploads(t *testing.T) {
	server := apitest.Start(t)
	path := filepath.Join(server.DataDir, "uploads", "interrupted")
	require.NoError(t, os.WriteFile(path, apitest.PDF, 0o600))

	server.Restart()

	assert.NoFileExists(t, path)
}

func TestDownloadAnswers404BeforeTheUpload(t *testing.T) {
	apitest.Start(t).SignInNewUser("Name").Get("/files/"+uuid.NewString()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
