<resources>
    <!-- The same values as in src/theme.ts. -->
    <color name="primary">#E65C00</color>
    <color name="primary_dark">#C24E00</color>
    <color name="background">#F8F9FA</color>
</resources>
