kind: disease
text:
  en:
    name: Downy mildew
    signs: Yellow, often angular patches on top of the leaf match a grey or violet down beneath.
    remedy: Space widely, water at soil level in the morning and pick off the first spotted leaves. Choose resistant varieties next time.
  es:
    name: Mildiu velloso
    signs: Manchas amarillas, a menudo angulosas, en el haz coinciden con un vello gris o violáceo en el envés.
    remedy: Planta espaciado, riega al pie por la mañana y quita las primeras hojas manchadas. La próxima vez elige variedades resistentes.
  fr:
    name: Mildiou
    signs: À des taches jaunes souvent anguleuses sur la feuille répond un duvet gris ou violacé au revers.
    remedy: Espacez, arrosez au sol le matin et ôtez les premières feuilles tachées. Préférez ensuite des variétés résistantes.
  de:
    name: Falscher Mehltau
    signs: Unter gelben, oft eckigen Flecken der Blattoberseite sitzt ein grauer bis violetter Flaum.
    remedy: Weit pflanzen, morgens bodennah gießen und erste fleckige Blätter abpflücken. Künftig resistente Sorten wählen.
  pt:
    name: Míldio
    signs: Manchas amarelas, muitas vezes angulosas, em cima da folha coincidem com penugem cinza ou violácea embaixo.
    remedy: Plante espaçado, regue no pé de manhã e tire as primeiras folhas manchadas. Da próxima vez escolha variedades resistentes.
  it:
    name: Peronospora
    signs: A chiazze gialle, spesso angolose, sopra la foglia corrisponde sotto una peluria grigia o violacea.
    remedy: Distanzia, bagna al piede di mattina e togli le prime foglie macchiate. In seguito scegli varietà resistenti.
  tr:
    name: Mildiyö
    signs: Yaprağın üstündeki çoğu kez köşeli sarı lekelerin altında gri veya morumsu bir hav bulunur.
    remedy: Seyrek dikin, sabah dipten sulayın ve ilk lekeli yaprakları koparın. Bir dahaki sefere dayanıklı çeşit kullanın.
  ar:
    name: البياض الزغبي
    signs: بقع صفراء مضلعة غالبًا على وجه الورقة يقابلها زغب رمادي أو بنفسجي تحتها.
    remedy: باعد بين النباتات واسقِ عند الأصل صباحًا وانزع أولى الأوراق المبقعة. اختر أصنافًا مقاومة في المرة القادمة.
