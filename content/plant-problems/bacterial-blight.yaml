kind: disease
text:
  en:
    name: Bacterial blight
    signs: Water-soaked spots or streaks turn brown, often with a yellow halo, and spread after driving rain.
    remedy: Sow certified seed, irrigate without wetting the leaves and cut out infected parts in dry weather. Save no seed from a sick crop.
  es:
    name: Tizón bacteriano
    signs: Manchas o estrías acuosas se vuelven pardas, a menudo con halo amarillo, y avanzan tras lluvias con viento.
    remedy: Siembra semilla certificada, riega sin mojar las hojas y corta lo infectado en tiempo seco. No guardes semilla de un cultivo enfermo.
  fr:
    name: Bactériose
    signs: Des taches ou stries huileuses brunissent, souvent avec un halo jaune, et s’étendent après une pluie battante.
    remedy: Semez des graines certifiées, irriguez sans mouiller les feuilles et coupez les parties atteintes par temps sec. Ne gardez pas de semence d’une culture malade.
  de:
    name: Bakterienbrand
    signs: Wässrige Flecken oder Streifen verbräunen, oft mit gelbem Hof, und breiten sich nach Schlagregen aus.
    remedy: Zertifiziertes Saatgut säen, Blätter beim Gießen nicht benetzen und Befallenes bei Trockenheit ausschneiden. Von kranken Beständen keine Samen nehmen.
  pt:
    name: Crestamento bacteriano
    signs: Manchas ou estrias encharcadas escurecem, muitas vezes com halo amarelo, e avançam após chuva com vento.
    remedy: Use semente certificada, irrigue sem molhar as folhas e corte as partes doentes em tempo seco. Não guarde semente de lavoura afetada.
  it:
    name: Batteriosi
    signs: Macchie o strie acquose imbruniscono, spesso con alone giallo, e si estendono dopo piogge battenti.
    remedy: Usa seme certificato, irriga senza bagnare le foglie e taglia le parti infette con tempo asciutto. Non conservare seme da colture malate.
  tr:
    name: Bakteriyel yanıklık
    signs: Sulu görünümlü leke veya çizgiler çoğu kez sarı haleyle kahverengileşir ve sağanaktan sonra yayılır.
    remedy: Sertifikalı tohum ekin, yaprağı ıslatmadan sulayın, hasta kısımları kuru havada kesin. Hasta üründen tohum ayırmayın.
  ar:
    name: اللفحة البكتيرية
    signs: بقع أو خطوط مائية تسمرّ وتحيط بها هالة صفراء غالبًا، وتنتشر بعد المطر العاصف.
    remedy: ازرع بذورًا معتمدة واروِ دون بلّ الأوراق واقطع المصاب في جو جاف. لا تحتفظ ببذور من محصول مريض.
