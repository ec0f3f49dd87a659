package main

import (
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
)

const bearerSubprotocol = "bearer"

// allowPreviewOrigins lets the browser preview, which has its own origin, call the API.
func allowPreviewOrigins(origins []string) gin.HandlerFunc {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowOrigins = origins
	corsConfig.AllowCredentials = true
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After")
	return cors.New(corsConfig)
}

// moveSocketToken supports a browser's WebSocket, which cannot set headers, and so sends the token
// as the subprotocols ["bearer", token].
func moveSocketToken(c *gin.Context) {
	subprotocols := websocket.Subprotocols(c.Request)
	if len(subprotocols) == 2 && subprotocols[0] == bearerSubprotocol {
		c.Request.Header.Set("Authorization", "Bearer "+subprotocols[1])
		// A browser fails the handshake unless the server selects one of its subprotocols.
		c.Header("Sec-WebSocket-Protocol", bearerSubprotocol)
	}
}
