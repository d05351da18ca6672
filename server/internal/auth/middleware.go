package auth

import (
	jwtware "github.com/gofiber/contrib/jwt"
	"github.com/gofiber/fiber/v2"
	"github.com/golang-jwt/jwt/v5"
)

const tokenLocalsKey = "token"

type sessionLocalsKey struct{}

// tokenClaims hides the expiry from Fiber's middleware, which can only compare it with the system clock.
// loadSession checks it against the injected clock.
type tokenClaims struct {
	jwt.RegisteredClaims
}

func (tokenClaims) GetExpirationTime() (*jwt.NumericDate, error) {
	return nil, nil
}

// NewMiddleware returns the handler that refuses a request without a valid session.
func (s *Service) NewMiddleware() fiber.Handler {
	return jwtware.New(jwtware.Config{
		SigningKey:   jwtware.SigningKey{JWTAlg: jwtware.HS256, Key: s.secret},
		Claims:       &tokenClaims{},
		ContextKey:   tokenLocalsKey,
		ErrorHandler: func(*fiber.Ctx, error) error { return newUnauthorizedError() },
		SuccessHandler: func(c *fiber.Ctx) error {
			claims := c.Locals(tokenLocalsKey).(*jwt.Token).Claims.(*tokenClaims)
			session, err := s.loadSession(c.UserContext(), claims.RegisteredClaims)
			if err != nil {
				return err
			}
			c.Locals(sessionLocalsKey{}, session)
			return c.Next()
		},
	})
}

// GetUserID returns the caller's id. It panics on a route that is not behind the middleware.
func GetUserID(c *fiber.Ctx) string {
	return getSession(c).UserID
}

func getSession(c *fiber.Ctx) sessionRow {
	return c.Locals(sessionLocalsKey{}).(sessionRow)
}
