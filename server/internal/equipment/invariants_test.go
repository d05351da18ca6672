package equipment_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

// population is the fixed set of records that random mutations choose from.
type population struct {
	unitIDs, workerIDs, itemIDs, kitIDs, systemIDs []string
}

func TestRandomMutationsKeepInvariants(t *testing.T) {
	t.Parallel()
	runRandomMutations(t, func(t *testing.T, org *apitest.Organization, _ *apitest.Device) {
		records := org.WithTest(t).PullPage().Records
		for _, item := range records.Items {
			requireItemInvariants(t, org, item)
		}
		for _, kit := range records.Kits {
			require.False(t, len(kit.MemberIds) == 0 && kit.HolderWorkerID != nil, "empty kit has a holder")
		}
	})
}

func TestIncrementalPullsEqualFullPullAfterRandomMutations(t *testing.T) {
	t.Parallel()
	runRandomMutations(t, func(t *testing.T, org *apitest.Organization, manager *apitest.Device) {
		for _, device := range []*apitest.Device{org.Device, manager} {
			fresh := device.WithTest(t)
			fresh.Pull()
			device.Pull()
			require.Equal(t, fresh.Replica, device.Replica)
		}
	})
}

// runRandomMutations pushes seeded random mutations, of which many are refused, and calls check at intervals.
func runRandomMutations(t *testing.T, check func(t *testing.T, org *apitest.Organization, manager *apitest.Device)) {
	for seed := range uint64(2) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			org := apitest.StartOrganization(t)
			manager, records := org.AddManager(org.DepartmentAID), createPopulation(org)
			random := rand.New(rand.NewPCG(seed, seed))
			for step := range 240 {
				require.Less(t, org.Push(records.chooseMutation(org, random)).Status, http.StatusInternalServerError)
				if step%12 == 0 {
					check(t, org, manager)
				}
			}
		})
	}
}

func createPopulation(org *apitest.Organization) population {
	records := population{unitIDs: []string{org.DepartmentAID, org.DepartmentBID}}
	for _, unitID := range records.unitIDs {
		records.workerIDs = append(records.workerIDs, org.CreateWorker(unitID))
		records.kitIDs = append(records.kitIDs, org.CreateKit())
		records.systemIDs = append(records.systemIDs, org.CreateFallSystem())
		for range 4 {
			records.itemIDs = append(records.itemIDs, org.CreateItem(apitest.Object{"unitId": unitID}))
		}
	}
	return records
}

func (p population) chooseMutation(org *apitest.Organization, random *rand.Rand) apitest.Mutation {
	choose := func(ids []string) string { return ids[random.IntN(len(ids))] }
	itemID, kitID, systemID, workerID := choose(p.itemIDs), choose(p.kitIDs), choose(p.systemIDs), choose(p.workerIDs)
	member, holder, move := apitest.Object{"itemId": itemID}, apitest.Object{"workerId": workerID}, apitest.Object{"unitId": choose(p.unitIDs)}
	choices := []apitest.Mutation{
		org.NewMutation("item.assign", itemID, holder), org.NewMutation("item.return", itemID, nil),
		org.NewMutation("kit.assign", kitID, holder), org.NewMutation("kit.return", kitID, nil),
		org.NewMutation("kit.addMember", kitID, member), org.NewMutation("kit.addMember", kitID, member),
		org.NewMutation("kit.removeMember", kitID, member),
		org.NewMutation("fallSystem.addComponent", systemID, member), org.NewMutation("fallSystem.removeComponent", systemID, member),
		org.NewMutation("item.update", itemID, move), org.NewMutation("kit.update", kitID, move),
		org.NewMutation("fallSystem.update", systemID, move), org.NewMutation("worker.update", workerID, move),
	}
	chosen := choices[random.IntN(len(choices))]
	if strings.HasSuffix(chosen.Type, ".update") {
		return org.NewEdit(chosen.Type, chosen.RecordID, move)
	}
	return chosen
}

func requireItemInvariants(t *testing.T, org *apitest.Organization, item api.Item) {
	t.Helper()
	if item.HolderWorkerID != nil {
		require.Equal(t, apitest.GetRecord[api.Worker](org.Device, *item.HolderWorkerID).UnitID, item.UnitID)
	}
	if item.KitID != nil {
		kit := org.GetKit(*item.KitID)
		require.Equal(t, kit.UnitID, item.UnitID)
		require.Equal(t, kit.HolderWorkerID, item.HolderWorkerID)
	}
	if item.SystemID != nil {
		require.Equal(t, org.GetFallSystem(*item.SystemID).UnitID, item.UnitID)
		require.Nil(t, item.HolderWorkerID)
	}
}
