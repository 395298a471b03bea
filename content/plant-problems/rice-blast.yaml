kind: disease
text:
  en:
    name: Rice blast
    signs: Leaves bear grey diamond-shaped spots, and panicles rot at the neck and stay empty.
    remedy: Grow resistant rice, split the nitrogen into modest dressings and do not let the paddy dry out. Clear infected straw before the next sowing.
  es:
    name: Piricularia del arroz
    signs: Las hojas tienen manchas grises en rombo, y las panículas se pudren por el cuello y quedan vanas.
    remedy: Cultiva arroz resistente, fracciona el nitrógeno y no dejes secar el arrozal. Retira la paja infectada antes de volver a sembrar.
  fr:
    name: Pyriculariose du riz
    signs: Les feuilles portent des losanges gris, et les panicules pourrissent au col et restent vides.
    remedy: Cultivez un riz résistant, fractionnez l’azote et ne laissez pas la rizière s’assécher. Évacuez la paille infectée avant le prochain semis.
  de:
    name: Reisbrand
    signs: Die Blätter tragen graue Rautenflecken, die Rispen faulen am Hals und bleiben taub.
    remedy: Resistenten Reis anbauen, Stickstoff in kleine Gaben teilen und das Feld nicht austrocknen lassen. Befallenes Stroh vor der nächsten Saat räumen.
  pt:
    name: Brusone
    signs: As folhas têm manchas cinzentas em losango, e as panículas apodrecem no pescoço e ficam chochas.
    remedy: Plante arroz resistente, parcele o nitrogênio e não deixe a lavoura secar. Retire a palha infectada antes da próxima semeadura.
  it:
    name: Brusone del riso
    signs: Le foglie hanno macchie grigie a losanga, e le pannocchie marciscono al collo e restano vuote.
    remedy: Coltiva riso resistente, fraziona l’azoto e non lasciare asciugare la risaia. Asporta la paglia infetta prima della nuova semina.
  tr:
    name: Çeltik yanıklığı
    signs: Yapraklarda gri, baklava biçimli lekeler olur; salkım boğumundan çürür ve boş kalır.
    remedy: Dayanıklı çeltik ekin, azotu azar azar bölerek verin, tavayı susuz bırakmayın. Yeni ekimden önce hastalıklı sapları kaldırın.
  ar:
    name: لفحة الأرز
    signs: على الأوراق بقع رمادية مغزلية، وتتعفن السنابل عند العنق وتبقى فارغة.
    remedy: ازرع أرزًا مقاومًا وقسّم الآزوت دفعات صغيرة ولا تدع الحقل يجف. أزل القش المصاب قبل الزراعة التالية.
