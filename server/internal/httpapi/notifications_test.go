package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/store"
)

// addNotifications stores one notification for each title, oldest first, and returns their ids.
func addNotifications(t *testing.T, server *apitest.Server, user *apitest.Client, titles ...string) []string {
	t.Helper()
	var ids []string
	var rows []store.Notification
	for index, title := range titles {
		ids = append(ids, store.NewID())
		rows = append(rows, store.Notification{
			ID: ids[index], UserID: user.UserID, Kind: store.NotificationCommentAdded, Title: title, CreatedAt: server.Now(),
		})
	}
	require.NoError(t, server.Store.Write(t.Context(), func(q *store.Queries) error { return q.CreateNotifications(rows) }))
	return ids
}

func getFeed(t *testing.T, user *apitest.Client, query string) api.NotificationPage {
	t.Helper()
	return apitest.Decode[api.NotificationPage](t, user.Get("/notifications"+query), http.StatusOK)
}

func listFeedTitles(page api.NotificationPage) []string {
	var titles []string
	for _, item := range page.Items {
		titles = append(titles, item.Title)
	}
	return titles
}

func markRead(t *testing.T, user *apitest.Client, ids *[]string) {
	t.Helper()
	apitest.RequireStatus(t, user.Post("/notifications/read", api.NotificationSelection{Ids: ids}), http.StatusNoContent)
}

func TestFeedPagesNewestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	mira := server.AddUser(apitest.User{Name: "Mira"})
	addNotifications(t, server, mira, "first", "second", "third")

	firstPage := getFeed(t, mira, "?limit=2")
	lastPage := getFeed(t, mira, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"third", "second"}, listFeedTitles(firstPage))
	assert.Equal(t, []string{"first"}, listFeedTitles(lastPage))
	assert.Nil(t, lastPage.NextCursor)
	assert.Equal(t, 3, lastPage.UnreadCount)
}

func TestFeedOmitsTheNotificationsOfOthers(t *testing.T) {
	server := apitest.NewServer(t)
	addNotifications(t, server, server.AddUser(apitest.User{Name: "Mira"}), "first")

	page := getFeed(t, server.AddUser(apitest.User{Name: "Ben"}), "")

	assert.Equal(t, api.NotificationPage{Items: []api.NotificationItem{}}, page)
}

func TestMarkReadAppliesToTheSelection(t *testing.T) {
	server := apitest.NewServer(t)
	mira := server.AddUser(apitest.User{Name: "Mira"})
	ids := addNotifications(t, server, mira, "first", "second", "third")

	markRead(t, mira, &[]string{})
	assert.Equal(t, 3, getFeed(t, mira, "").UnreadCount, "an empty list")
	markRead(t, mira, new(ids[:1]))
	assert.Equal(t, 2, getFeed(t, mira, "").UnreadCount, "one id")
	markRead(t, mira, nil)
	assert.Zero(t, getFeed(t, mira, "").UnreadCount, "no list")
}

func TestMarkReadLeavesTheNotificationsOfOthers(t *testing.T) {
	server := apitest.NewServer(t)
	mira, ben := server.AddUser(apitest.User{Name: "Mira"}), server.AddUser(apitest.User{Name: "Ben"})
	ids := addNotifications(t, server, mira, "first")

	markRead(t, ben, &ids)
	markRead(t, ben, nil)

	assert.Equal(t, 1, getFeed(t, mira, "").UnreadCount)
}

func TestNotificationOfClosedTaskCountsAsRead(t *testing.T) {
	o := newOrganization(t)
	answeredTask := o.startPurchase()
	o.startPurchase()

	o.answerTask(o.mira, answeredTask, "approve")

	feed := getFeed(t, o.mira, "")
	assert.Equal(t, 1, feed.UnreadCount)
	assert.Equal(t, []bool{false, true}, []bool{feed.Items[0].IsRead, feed.Items[1].IsRead})
}

func TestNotificationsExpireAfter90Days(t *testing.T) {
	server := apitest.NewServer(t)
	mira := server.AddUser(apitest.User{Name: "Mira"})
	addNotifications(t, server, mira, "expired")
	server.AdvanceClock(2 * 24 * time.Hour)
	addNotifications(t, server, mira, "kept")
	server.AdvanceClock(89 * 24 * time.Hour)

	require.NoError(t, server.Feed.DeleteExpired(t.Context()))

	assert.Equal(t, []string{"kept"}, listFeedTitles(getFeed(t, mira.NewSession(), "")))
}

func sendPushRequest(t *testing.T, user *apitest.Client, method, deviceID string) {
	t.Helper()
	apitest.RequireStatus(t, user.Send(method, "/push/register", api.PushDevice{DeviceID: deviceID}), http.StatusNoContent)
}

func listPushDevices(t *testing.T, server *apitest.Server, user *apitest.Client) []string {
	t.Helper()
	deviceIDs, err := server.Store.Read(t.Context()).ListPushDeviceIDs(user.UserID)
	require.NoError(t, err)
	return deviceIDs
}

func TestRepeatedPushRegistrationIsStoredOnce(t *testing.T) {
	server := apitest.NewServer(t)
	mira := server.AddUser(apitest.User{Name: "Mira"})

	sendPushRequest(t, mira, http.MethodPost, "phone")
	sendPushRequest(t, mira, http.MethodPost, "phone")

	assert.Equal(t, []string{"phone"}, listPushDevices(t, server, mira))
}

func TestUnregisterRemovesOnlyTheCallersRegistration(t *testing.T) {
	server := apitest.NewServer(t)
	mira, ben := server.AddUser(apitest.User{Name: "Mira"}), server.AddUser(apitest.User{Name: "Ben"})
	sendPushRequest(t, mira, http.MethodPost, "shared-phone")
	sendPushRequest(t, ben, http.MethodPost, "shared-phone")

	sendPushRequest(t, ben, http.MethodDelete, "shared-phone")

	assert.Empty(t, listPushDevices(t, server, ben))
	assert.Equal(t, []string{"shared-phone"}, listPushDevices(t, server, mira))
}

func TestSignOutRemovesThePushRegistration(t *testing.T) {
	server := apitest.NewServer(t)
	mira := server.AddUser(apitest.User{Name: "Mira"})
	sendPushRequest(t, mira, http.MethodPost, "phone")

	apitest.RequireStatus(t, mira.Post("/auth/revoke", nil), http.StatusNoContent)

	assert.Empty(t, listPushDevices(t, server, mira))
}
