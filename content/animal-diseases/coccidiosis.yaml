text:
  en:
    name: Coccidiosis
    signs: Young stock on damp bedding stand hunched, stop growing and pass watery or bloody droppings.
    vet: Blood in the droppings or listless youngsters need a vet the same day, as dehydration kills quickly.
  es:
    name: Coccidiosis
    signs: Las crías sobre cama húmeda se encogen, no crecen y tienen heces líquidas o con sangre.
    vet: La sangre en las heces o las crías decaídas requieren veterinario ese día, pues la deshidratación mata rápido.
  fr:
    name: Coccidiose
    signs: Sur litière humide, les jeunes se tiennent en boule, ne grandissent plus et ont une diarrhée parfois sanglante.
    vet: Du sang dans les déjections ou des jeunes abattus demandent le vétérinaire dans la journée, car la déshydratation tue vite.
  de:
    name: Kokzidiose
    signs: Jungtiere auf feuchter Einstreu hocken gekrümmt, kümmern und setzen wässrigen oder blutigen Kot ab.
    vet: Bei Blut im Kot oder matten Jungtieren am selben Tag zum Tierarzt, denn Austrocknung tötet schnell.
  pt:
    name: Coccidiose
    signs: Filhotes em cama úmida ficam encolhidos, param de crescer e têm fezes líquidas ou com sangue.
    vet: Sangue nas fezes ou filhotes apáticos pedem veterinário no mesmo dia, pois a desidratação mata rápido.
  it:
    name: Coccidiosi
    signs: Su lettiera umida i giovani stanno raggomitolati, non crescono e hanno feci acquose o con sangue.
    vet: Sangue nelle feci o piccoli apatici richiedono il veterinario in giornata, perché la disidratazione uccide presto.
  tr:
    name: Koksidiyoz
    signs: Nemli altlıktaki yavrular büzülür, gelişemez ve sulu ya da kanlı dışkılar.
    vet: Dışkıda kan veya halsiz yavru varsa aynı gün veteriner gerekir; su kaybı çabuk öldürür.
  ar:
    name: الكوكسيديا
    signs: تنكمش الصغار على الفرشة الرطبة ويتوقف نموها وتخرج برازًا مائيًا أو دمويًا.
    vet: الدم في البراز أو خمول الصغار يستدعي البيطري في اليوم نفسه، فالجفاف يقتل سريعًا.
