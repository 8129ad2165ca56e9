package app

// OperatorConfig names who runs the service, on the public pages and in the app's About screen.
type OperatorConfig struct {
	Name         string `env:"OPERATOR_NAME,notEmpty"`
	SupportEmail string `env:"SUPPORT_EMAIL,notEmpty"`
}
