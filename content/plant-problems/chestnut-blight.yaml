kind: disease
text:
  en:
    name: Chestnut blight
    signs: Reddish cankers with orange pinheads split the bark, and dead leaves cling to the branches above.
    remedy: Cut out and destroy dying limbs, but leave cankers that are healing, which carry a helpful mild strain. Report it where the disease is new.
  es:
    name: Chancro del castaño
    signs: Chancros rojizos con puntitos naranjas abren la corteza, y las hojas secas siguen prendidas más arriba.
    remedy: Corta y destruye las ramas moribundas, pero deja los chancros que cicatrizan, pues llevan una cepa débil beneficiosa. Notifícalo donde la enfermedad sea nueva.
  fr:
    name: Chancre du châtaignier
    signs: Des chancres rougeâtres piqués d’orange fendent l’écorce, et les feuilles mortes restent accrochées au-dessus.
    remedy: Coupez et détruisez les branches mourantes, mais gardez les chancres qui cicatrisent, porteurs d’une souche atténuée utile. Signalez-le là où il est nouveau.
  de:
    name: Kastanienrindenkrebs
    signs: Rötliche Krebsstellen mit orangen Pusteln sprengen die Rinde, darüber bleibt dürres Laub hängen.
    remedy: Absterbende Äste entfernen und vernichten, ausheilende Stellen mit ihrem nützlichen schwachen Pilzstamm aber belassen. In bisher befallsfreien Gebieten melden.
  pt:
    name: Cancro do castanheiro
    signs: Cancros avermelhados com pontinhos laranja racham a casca, e folhas secas ficam presas acima deles.
    remedy: Corte e destrua os ramos que morrem, mas deixe os cancros que cicatrizam, pois trazem uma cepa fraca benéfica. Notifique onde a doença for nova.
  it:
    name: Cancro del castagno
    signs: Cancri rossastri con puntini arancioni fendono la corteccia, e sopra le foglie secche restano attaccate.
    remedy: Taglia e distruggi i rami morenti, ma lascia i cancri cicatrizzanti, che ospitano un utile ceppo attenuato. Segnalalo dove è una novità.
  tr:
    name: Kestane kanseri
    signs: Turuncu noktalı kızıl yaralar kabuğu çatlatır; üstteki dallarda kuru yapraklar asılı kalır.
    remedy: Kuruyan dalları kesip yok edin, ama yararlı zayıf ırkı taşıyan, kapanmakta olan yaralara dokunmayın. Hastalığın yeni görüldüğü yerde bildirin.
  ar:
    name: لفحة الكستناء
    signs: تشق القلفَ تقرحات محمرّة بنقاط برتقالية، وتبقى الأوراق الميتة عالقة بالأفرع فوقها.
    remedy: اقطع الأفرع المحتضرة وأتلفها، واترك التقرحات الملتئمة لأنها تحمل سلالة ضعيفة نافعة. أبلغ عنها حيث يكون المرض جديدًا.
