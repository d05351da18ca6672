package workwear_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func getQuantity(org *apitest.Organization, stockID string) int {
	return apitest.GetRecord[api.WorkwearStock](org.Device, stockID).Quantity
}

func newIssue(org *apitest.Organization, stockID string, quantity any) apitest.Mutation {
	return org.NewCreation("workwearIssue.create", apitest.BuildIssue(org.CreateWorker(org.DepartmentAID), stockID, quantity))
}

func createIssue(org *apitest.Organization, stockID string, quantity int) string {
	issue := newIssue(org, stockID, quantity)
	org.Push(issue).RequireStatus(http.StatusOK)
	return issue.RecordID
}

func listMovements(device *apitest.Device, stockID string) []api.StockMovement {
	var movements []api.StockMovement
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[api.StockMovementPage](device.Get("/workwear-stocks/"+stockID+"/movements?cursor="+*cursor), http.StatusOK)
		movements, cursor = append(movements, page.Movements...), page.NextCursor
	}
	return movements
}

func TestAcceptanceCheck8SixOfFiveShirtsAreRefusedAndTwoLeaveThree(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)

	assert.Equal(t, new(5), org.RequireRefusal(newIssue(org, stockID, 6), api.ErrorCodeInsufficientStock).AvailableQuantity)
	createIssue(org, stockID, 2)

	assert.Equal(t, 3, getQuantity(org, stockID))
}

func TestTwentyConcurrentRequestsIssueExactlyLastFiveShirts(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)
	issues := make([]apitest.Mutation, 20)
	for index := range issues {
		issues[index] = newIssue(org, stockID, 1)
	}

	statuses := make([]int, len(issues))
	var requests sync.WaitGroup
	for index, issue := range issues {
		requests.Go(func() { statuses[index] = org.Push(issue).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, append(slices.Repeat([]int{http.StatusOK}, 5), slices.Repeat([]int{http.StatusUnprocessableEntity}, 15)...), statuses)
	assert.Equal(t, 0, getQuantity(org, stockID))
}

func TestRepeatedPushIssuesOnce(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)
	issue := newIssue(org, stockID, 2)

	org.Push(issue).RequireStatus(http.StatusOK)
	org.Push(issue).RequireStatus(http.StatusOK)

	assert.Equal(t, 3, getQuantity(org, stockID))
}

func TestZeroNegativeOrFractionalQuantityIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)

	org.RequireFieldError(newIssue(org, stockID, 0), "quantity", api.FieldErrorCodeOutOfRange)
	org.RequireFieldError(newIssue(org, stockID, -1), "quantity", api.FieldErrorCodeOutOfRange)
	org.RequireFieldError(newIssue(org, stockID, 1.5), "quantity", api.FieldErrorCodeInvalid)
}

func TestPartialReturnAddsToStockAndKeepsIssueOpen(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)
	issueID := createIssue(org, stockID, 3)

	org.Apply("workwearIssue.return", issueID, apitest.Object{"quantity": 1})

	assert.Equal(t, 3, getQuantity(org, stockID))
	assert.Equal(t, api.WorkwearIssueStateIssued, apitest.GetRecord[api.WorkwearIssue](org.Device, issueID).State)
}

func TestDismissalClosesIssueAndLeavesStock(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)
	issueID := createIssue(org, stockID, 3)

	org.Apply("workwearIssue.dismiss", issueID, apitest.Object{"quantity": 3, "reason": "Torn"})

	issue := apitest.GetRecord[api.WorkwearIssue](org.Device, issueID)
	assert.Equal(t, api.WorkwearIssueStateDismissed, issue.State)
	assert.Equal(t, new(apitest.Today), issue.ReturnedOn)
	assert.Equal(t, 2, getQuantity(org, stockID))
}

func TestDismissedGarmentCannotBeReturned(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	issueID := createIssue(org, org.CreateStock(5), 3)
	org.Apply("workwearIssue.dismiss", issueID, apitest.Object{"quantity": 2})

	org.RequireRefusal(org.NewMutation("workwearIssue.return", issueID, apitest.Object{"quantity": 2}), api.ErrorCodeQuantityExceedsIssue)
}

func TestCorrectionBelowZeroIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	correction := org.NewMutation("workwearStock.adjust", org.CreateStock(5), apitest.Object{"quantityDelta": -6, "reason": "correct"})

	org.RequireRefusal(correction, api.ErrorCodeInsufficientStock)
}

func TestNegativeDeliveryIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	delivery := org.NewMutation("workwearStock.adjust", org.CreateStock(5), apitest.Object{"quantityDelta": -1, "reason": "receive"})

	org.RequireFieldError(delivery, "quantityDelta", api.FieldErrorCodeOutOfRange)
}

func TestUpdateCannotSetQuantity(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireFieldError(org.NewEdit("workwearStock.update", org.CreateStock(5), apitest.Object{"quantity": 9}), "quantity", api.FieldErrorCodeUnknownField)
}

func TestUpdateSetsLowStockLevel(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)

	org.Edit("workwearStock.update", stockID, apitest.Object{"lowStockLevel": 2})

	assert.Equal(t, new(2), apitest.GetRecord[api.WorkwearStock](org.Device, stockID).LowStockLevel)
}

func TestSecondStockOfSameGarmentAndSizeIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.CreateStock(5)

	org.RequireRefusal(org.NewCreation("workwearStock.create", apitest.Object{"garmentType": "shirt ", "size": "m"}), api.ErrorCodeDuplicateStock)
}

func TestStockWithOutstandingGarmentsCannotBeDeleted(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(1)
	createIssue(org, stockID, 1)

	org.RequireRefusal(org.NewEdit("workwearStock.delete", stockID, nil), api.ErrorCodeStockInUse)
}

func TestMovementNamesWorkerAndNoteOnlyInsideBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)
	org.Apply("workwearIssue.return", createIssue(org, stockID, 1), apitest.Object{"quantity": 1, "reason": "Ada left"})

	inside := listMovements(org.AddManager(org.DepartmentAID), stockID)[0]
	outside := listMovements(org.AddManager(org.DepartmentBID), stockID)[0]

	assert.Equal(t, []*string{new("Ada Rossi"), new("Ada left")}, []*string{inside.WorkerName, inside.Note})
	assert.Equal(t, []*string{nil, nil}, []*string{outside.WorkerName, outside.Note})
}

func TestStockEqualsSumOfMovementsAfterRandomMutations(t *testing.T) {
	t.Parallel()
	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			org := apitest.StartOrganization(t)
			stockID := org.CreateStock(5)

			expectedQuantity := 5 + pushRandomMutations(org, stockID, rand.New(rand.NewPCG(seed, seed)))

			movementSum := 0
			for _, movement := range slices.Backward(listMovements(org.Device, stockID)) {
				movementSum += movement.QuantityDelta
				require.Equal(t, movementSum, movement.QuantityAfter)
				require.GreaterOrEqual(t, movementSum, 0)
			}
			assert.Equal(t, expectedQuantity, movementSum)
			assert.Equal(t, expectedQuantity, getQuantity(org, stockID))
		})
	}
}

// pushRandomMutations pushes each mutation twice, and returns the net stock change of those that were accepted.
func pushRandomMutations(org *apitest.Organization, stockID string, random *rand.Rand) (netChange int) {
	workerID := org.CreateWorker(org.DepartmentAID)
	issueIDs := []string{uuid.NewString()}
	for range 150 {
		quantity, issueID := 1+random.IntN(4), issueIDs[random.IntN(len(issueIDs))]
		choices := []struct {
			mutation apitest.Mutation
			change   int
		}{
			{org.NewMutation("workwearStock.adjust", stockID, apitest.Object{"quantityDelta": quantity, "reason": "receive"}), quantity},
			{org.NewMutation("workwearStock.adjust", stockID, apitest.Object{"quantityDelta": -quantity, "reason": "correct"}), -quantity},
			{org.NewCreation("workwearIssue.create", apitest.BuildIssue(workerID, stockID, quantity)), -quantity},
			{org.NewMutation("workwearIssue.return", issueID, apitest.Object{"quantity": quantity}), quantity},
			{org.NewMutation("workwearIssue.dismiss", issueID, apitest.Object{"quantity": quantity}), 0},
		}
		choice := choices[random.IntN(len(choices))]
		if org.Push(choice.mutation, choice.mutation).Status != http.StatusOK {
			continue
		}
		netChange += choice.change
		if choice.mutation.Type == "workwearIssue.create" {
			issueIDs = append(issueIDs, choice.mutation.RecordID)
		}
	}
	return netChange
}
