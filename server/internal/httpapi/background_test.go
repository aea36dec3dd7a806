package httpapi_test

import (
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/app"
	"countersign/internal/httpapi/api"
	"countersign/internal/httpapi/apitest"
	"countersign/internal/jobs/redistest"
	"countersign/internal/mail/mailtest"
	"countersign/internal/store"
)

// jobEnvironment is an organization with its own Redis and SMTP servers on loopback.
type jobEnvironment struct {
	*organization
	redis *redistest.Server
	smtp  *mailtest.Server
}

func newJobEnvironment(t *testing.T) jobEnvironment {
	t.Helper()
	var environment jobEnvironment
	environment.organization = newOrganization(t, func(options *app.Options) {
		environment.redis, environment.smtp = redistest.StartServer(t), mailtest.StartServer(t)
		options.Config.RedisURL = environment.redis.URL
		options.Config.SMTPURL, options.Config.MailFrom = environment.smtp.URL, "countersign@example.com"
		options.Config.MetricsAddress = redistest.FindFreeAddress(t)
		options.JobPollInterval = 50 * time.Millisecond
	})
	return environment
}

func (e jobEnvironment) startBackground() {
	var group sync.WaitGroup
	group.Go(func() { assert.NoError(e.t, e.RunBackground(e.t.Context())) })
	e.t.Cleanup(group.Wait)
}

func (e jobEnvironment) waitUntil(description string, isSatisfied func() bool) {
	e.t.Helper()
	require.Eventually(e.t, isSatisfied, apitest.EventTimeout, 10*time.Millisecond, description)
}

func (e jobEnvironment) waitForMail(user *apitest.Client, subjectPrefix string) {
	e.t.Helper()
	e.waitUntil(fmt.Sprintf("mail %q to %s", subjectPrefix, user.Email), func() bool {
		return slices.ContainsFunc(e.smtp.ListEnvelopes(), func(envelope mailtest.Envelope) bool {
			return envelope.Recipients[0] == user.Email && strings.Contains(envelope.Data, "Subject: "+subjectPrefix)
		})
	})
}

func (e jobEnvironment) waitForMetric(line string) {
	e.t.Helper()
	e.waitUntil("metric "+line, func() bool {
		request, _ := http.NewRequestWithContext(e.t.Context(), http.MethodGet, "http://"+e.Config.MetricsAddress+"/metrics", nil)
		response, err := http.DefaultClient.Do(request)
		if err != nil {
			return false
		}
		defer func() { _ = response.Body.Close() }()
		body, _ := io.ReadAll(response.Body)
		return strings.Contains(string(body), line+"\n")
	})
}

func TestMailTravelsThroughRedisToTheSMTPServer(t *testing.T) {
	e := newJobEnvironment(t)
	e.startBackground()

	e.startPurchase()

	e.waitForMail(e.mira, "New task: Pallet truck")
}

func TestMailGoesOutAfterRedisReturnsEmpty(t *testing.T) {
	e := newJobEnvironment(t)
	e.startBackground()
	e.waitForMetric("countersign_redis_up 1")
	e.redis.Stop()
	e.waitForMetric("countersign_redis_up 0")

	e.startPurchase()
	e.waitForMetric(`countersign_pending_deliveries{kind="notification_mail"} 1`)
	e.redis.Start(t)

	e.waitForMail(e.mira, "New task: Pallet truck")
}

func TestMailGoesOutAfterTheSMTPServerRecovers(t *testing.T) {
	e := newJobEnvironment(t)
	e.smtp.IsUnavailable.Store(true)
	e.startBackground()
	e.startPurchase()
	e.waitUntil("a failed attempt", func() bool { return strings.Contains(e.GetLog(), "delivery failed") })

	e.smtp.IsUnavailable.Store(false)
	e.waitUntil("a retry", func() bool {
		e.AdvanceClock(time.Second)
		return e.countDeliveries(store.DeliveryNotificationMail) == 0
	})

	assert.Len(t, e.smtp.ListEnvelopes(), 1)
}

func TestJobRemindsTheHolderAndEscalatesADueTask(t *testing.T) {
	e := newJobEnvironment(t)
	e.startReview()
	e.advanceTime(25 * time.Hour)

	e.startBackground()

	e.waitForMail(e.mira, "Task due: Cleaning contract")
	e.waitForMail(e.zoe, "New task: Cleaning contract")
}

func TestJobDeletesAnExpiredUpload(t *testing.T) {
	e := newJobEnvironment(t)
	e.uploadText(e.tomas, "note", "text")
	e.advanceTime(31 * 24 * time.Hour)

	e.startBackground()

	e.waitUntil("the upload expires", func() bool { return e.tomas.Get("/attachments/note").Status == http.StatusNotFound })
}

func TestSubmissionReachesTheAssigneesSocketWithoutRedis(t *testing.T) {
	e := newJobEnvironment(t)
	e.redis.Stop()
	e.startBackground()
	socket := e.mira.OpenSocket()

	task := e.startPurchase()

	assert.Equal(t, &task.ID, socket.ReadEvent(api.LiveEventTypeNotification).Notification.TaskID)
	assert.Equal(t, &task.InstanceID, socket.ReadEvent(api.LiveEventTypeInstanceChanged).InstanceID)
}

func TestMetricsCountRequestsByRouteTemplate(t *testing.T) {
	e := newJobEnvironment(t)
	e.startBackground()

	e.mira.Get("/attachments/first")
	e.mira.Get("/attachments/second")

	e.waitForMetric(`countersign_http_request_duration_seconds_count{method="GET",route="/attachments/:id",status="404"} 2`)
}

func TestPublicAddressServesNoMetrics(t *testing.T) {
	e := newJobEnvironment(t)

	e.requireNotFound(e.Anonymous.Get("/metrics"))
}
