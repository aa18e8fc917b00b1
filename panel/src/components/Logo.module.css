.logo {
  display: inline-flex;
  align-items: center;
  gap: 9px;
  font-size: 19px;
  font-weight: 750;
  letter-spacing: -0.015em;
}
