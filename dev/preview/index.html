<!DOCTYPE html><title>Versine preview</title>
