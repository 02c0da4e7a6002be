from lotlane.operator.authentication import create_operator_router

router = create_operator_router()
